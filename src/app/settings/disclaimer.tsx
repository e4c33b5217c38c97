export { CautionsScreen as default } from "@/disclaimer/components/CautionsScreen";
