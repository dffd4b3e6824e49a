export { MyClaimsScreen as default } from "@/components/claims/MyClaimsScreen";
