export { MatchLayout as default } from "@/features/editor/match/components/MatchLayout";
