export { UpgradeScreen as default } from "@/pro/components/UpgradeScreen";
