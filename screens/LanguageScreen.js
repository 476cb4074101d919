import { Language } from "../components/LanguageScreen/Language";

export function LanguageScreen() {
  return <Language />;
}
