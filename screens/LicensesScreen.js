import { Licenses } from "../components/LicensesScreen/Licenses";

export function LicensesScreen() {
  return <Licenses />;
}
