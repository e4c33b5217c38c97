export { LevelScreen as default } from "@/level/components/LevelScreen";
