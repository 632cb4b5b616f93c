import type { SavedContent } from "@store-stamp/contract/menu/cart";
import { useTranslation } from "react-i18next";

import Button from "@/components/ui/Button";
import IconButton from "@/components/ui/IconButton";
import type { Cart } from "@/hooks/menu/useCart";

interface SaveArticleButtonProps {
  cart: Cart;
  article: SavedContent;
  /** A full button, for the foot of a sheet. */
  wide?: boolean;
}

export default function SaveArticleButton({ cart, article, wide }: SaveArticleButtonProps) {
  const { t } = useTranslation();
  if (!cart.editable) return null;
  const { id, kind, title } = article;
  const isSaved = cart.content.some((one) => one.id === id);
  const shared = {
    icon: isSaved ? "bookmark" : "bookmark-outline",
    onPress: () => cart.change({ kind: isSaved ? "unsave" : "save", article: { id, kind, title } }),
  } as const;
  return wide ? (
    <Button
      {...shared}
      variant={isSaved ? "secondary" : "primary"}
      label={t(isSaved ? "menu.unsaveArticle" : "menu.saveArticle")}
    />
  ) : (
    <IconButton
      {...shared}
      variant={isSaved ? "primary" : "soft"}
      label={t(isSaved ? "menu.unsaveNamed" : "menu.saveNamed", { title })}
    />
  );
}
