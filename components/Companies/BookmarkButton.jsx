import { useTranslation } from 'react-i18next';
import { useBookmarkMutation } from '../../hooks/bookmarks';
import useIsOnline from '../../hooks/useIsOnline';
import { formatError } from '../../utils/formatting';
import { Icon, showToast, Touchable } from '../common';

/** Offline it is dimmed, and a press gives the reason. `className` sets its box. */
export default function BookmarkButton({ company, isBookmarked, className }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate: changeBookmark } = useBookmarkMutation({
    onError: error => showToast('error', formatError(error)),
  });

  function toggleBookmark() {
    if (isOnline) changeBookmark({ company, isBookmarked: !isBookmarked });
    else showToast('info', t('common.offlineReason'));
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isBookmarked}
      aria-label={t('bookmarks.toggle', { name: company.name })}
      className={`items-center justify-center ${isOnline ? 'opacity-100' : 'opacity-60'} ${className}`}
      onPress={toggleBookmark}
    >
      <Icon
        name={isBookmarked ? 'bookmark' : 'bookmark-outline'}
        size={24}
        color={isBookmarked ? 'accentText' : 'textMuted'}
      />
    </Touchable>
  );
}
