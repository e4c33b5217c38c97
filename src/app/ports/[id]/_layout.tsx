export { EditorLayout as default } from "@/editor/components/EditorLayout";

export const unstable_settings = { anchor: "index" };
