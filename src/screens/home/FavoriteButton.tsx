import { useFavorite } from '../../api/favorites';
import type { Item } from '../../api/types';
import type { MenuAction } from '../../components/ContextMenu';
import { IconButton } from '../../components/IconButton';

export function useFavoriteAction(item: Item) {
  const { isFavorite, toggleFavorite } = useFavorite(item);
  return {
    label: isFavorite ? 'Remove favorite' : 'Add to favorites',
    icon: isFavorite ? 'star' : 'star-outline',
    onPress: toggleFavorite,
  } satisfies MenuAction;
}

/** For a ButtonGroup. */
export function FavoriteButton({ item }: { item: Item }) {
  return <IconButton variant="plain" {...useFavoriteAction(item)} />;
}
