export { StationScreen as default } from "@/editor/components/StationScreen";
