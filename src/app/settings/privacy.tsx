export { PrivacyScreen as default } from "@/features/settings/components/PrivacyScreen";
