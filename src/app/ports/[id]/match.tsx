export { MatchScreen as default } from "@/editor/match/components/MatchScreen";
