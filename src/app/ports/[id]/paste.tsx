export { PasteScreen as default } from "@/features/editor/paste/components/PasteScreen";
