export { ZoneScreen as default } from "@/features/editor/components/ZoneScreen";
