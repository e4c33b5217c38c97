export { CautionsScreen as default } from "@/features/disclaimer/components/CautionsScreen";
