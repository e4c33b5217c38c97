export { CreditsScreen as default } from "@/features/settings/components/CreditsScreen";
