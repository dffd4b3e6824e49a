import { readLink } from "@shared/input/link";
import { titleFromLink } from "@shared/input/link-title";
import type { TypedForm } from "@/hooks/mutations/useTypedForm";

type Fields = Record<"title" | "url", unknown>;

/** Lets a wish with a link be saved with no title. `onTyped` hears what the person themselves put in Title. */
export function withLinkTitle<Form extends Pick<TypedForm<Fields>, "field" | "texts" | "setText" | "submit">>(
  form: Form,
  onTyped: (text: string) => void,
): Form {
  function submit(): void {
    const link = readLink(form.texts.url);
    if (form.texts.title.trim() === "" && link.ok && link.value) {
      onTyped("");
      form.setText("title", titleFromLink(link.value));
    }
    form.submit();
  }

  const field: Form["field"] = (name: keyof Fields) => {
    const binding = form.field(name);
    const onChangeText = (text: string): void => {
      if (name === "title") onTyped(text);
      binding.onChangeText(text);
    };
    return { ...binding, onChangeText, onSubmitEditing: submit };
  };
  return { ...form, submit, field };
}
