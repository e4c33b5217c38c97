export { EditorLayout as default } from "@/features/editor/components/EditorLayout";

export const unstable_settings = { anchor: "index" };
