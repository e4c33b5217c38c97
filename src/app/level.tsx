export { LevelScreen as default } from "@/features/level/components/LevelScreen";
