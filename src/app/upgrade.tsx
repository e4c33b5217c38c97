export { UpgradeScreen as default } from "@/features/pro/components/UpgradeScreen";
