import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyleHook, radii, spacing } from '../../theme';
import { Icon } from '../display/Icon';
import { AppTextInput } from './AppTextInput';
import { IconButton } from './IconButton';

const DEBOUNCE_MS = 250;

interface SearchFieldProps {
  /** The accessibility label. The placeholder is one word, because it cannot wrap. */
  label: string;
  /** Receives the trimmed text once typing pauses. Pass a stable function, such as a state setter. */
  onSearch: (query: string) => void;
}

export function SearchField({ label, onSearch }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [text, setText] = useState('');
  const scheduleSearch = useMemo(() => debounce(onSearch, DEBOUNCE_MS), [onSearch]);

  useEffect(() => () => scheduleSearch.flush(), [scheduleSearch]);

  function changeText(nextText: string): void {
    setText(nextText);
    scheduleSearch(nextText.trim());
  }

  function clearText(): void {
    changeText('');
    scheduleSearch.flush();
  }

  return (
    <View style={styles.box}>
      <Icon name="search" tone="neutral" size={18} />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={t('common.search')}
        value={text}
        onChangeText={changeText}
        autoCorrect={false}
        enterKeyHint="search"
      />
      {text !== '' && (
        <IconButton
          icon="close"
          label={t('common.clearSearch')}
          variant="plain"
          tone="neutral"
          onPress={clearText}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingLeft: spacing.cardPadding,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
