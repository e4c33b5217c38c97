export { TidesScreen as default } from "@/features/editor/match/components/TidesScreen";
