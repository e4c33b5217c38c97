export { StationScreen as default } from "@/features/editor/components/StationScreen";
