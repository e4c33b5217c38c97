export { PasteScreen as default } from "@/editor/paste/components/PasteScreen";
