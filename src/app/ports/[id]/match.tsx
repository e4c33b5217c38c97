export { MatchScreen as default } from "@/features/editor/match/components/MatchScreen";
