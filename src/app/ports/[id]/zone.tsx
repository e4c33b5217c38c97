export { ZoneScreen as default } from "@/editor/components/ZoneScreen";
