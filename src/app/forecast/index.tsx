export { ForecastScreen as default } from "@/forecast/components/ForecastScreen";
