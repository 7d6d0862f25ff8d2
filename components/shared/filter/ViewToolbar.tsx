import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { filterSize } from '@/core/queries/filter';
import { useMessages } from '@/i18n';
import { commonMessages } from '@/i18n/messages/common';
import { viewMessages } from '@/i18n/messages/views';
import { useShortcut } from '@/platform/keys';
import { useFontScale } from '@/platform/text-size';
import { IconButton } from '@/ui/Button';
import { Input } from '@/ui/Field';
import { anchorOf, Menu } from '@/ui/Menu';
import { UNLESS_COVERED } from '@/ui/Overlay';
import { usePanelWidth } from '@/components/shared/layout/panel';
import { usePref, usePresent, useProject } from '@/components/shared/state/project';
import { FilterSheet } from './FilterSheet';
import { FilterStatus, ResourceSuggestions } from './FilterStatus';
import { useFilter } from './useFilter';

/** In a narrower panel, or with larger text, "Search resources" would be cut off. */
const LONG_PLACEHOLDER_FROM = 360;

interface Props {
  /** The items of the view's Display menu. */
  options: ReactNode;
  /** Buttons after the menu's. */
  children?: ReactNode;
  /** False where keywords do not filter the view, so that the search only finds resources. */
  keywords?: boolean;
  maxWidth?: number;
}

/** Search, filter and display options, above Tasks, Gantt and Calendar. */
export function ViewToolbar({ options, children, keywords = true, maxWidth }: Props) {
  const t = useMessages(viewMessages);
  const common = useMessages(commonMessages);
  const project = useProject();
  const present = usePresent();
  const [filter] = useFilter();
  const input = useRef<TextInput>(null);
  const sharedText = usePref('searchText');
  const [ownText, setOwnText] = useState('');
  const text = keywords ? sharedText : ownText;
  const setText = keywords ? (searchText: string) => project.setPrefs({ searchText }) : setOwnText;
  const hasRoom = usePanelWidth() / useFontScale() >= LONG_PLACEHOLDER_FROM;
  useShortcut('/', () => input.current?.focus(), UNLESS_COVERED);
  return (
    <View style={[styles.toolbar, { maxWidth }]}>
      <View style={styles.line}>
        <Input
          ref={input}
          icon="search"
          label={common.search}
          placeholder={keywords || !hasRoom ? common.search : t.searchResources}
          value={text}
          autoCorrect={false}
          autoCapitalize="none"
          returnKeyType="search"
          onChangeText={setText}
          trailing={
            text !== '' && (
              <IconButton icon="close" label={t.clearSearch} onPress={() => setText('')} style={styles.clear} />
            )
          }
        />
        <IconButton
          icon="filterList"
          label={t.filter}
          variant={filterSize(filter) ? 'filled' : 'text'}
          badge={filterSize(filter)}
          onPress={() => present(<FilterSheet searched={keywords} />)}
          style={styles.first}
        />
        <IconButton
          icon="tune"
          label={t.display}
          onPress={(event) =>
            present(
              <Menu anchor={anchorOf(event)} label={t.display} width={270}>
                {options}
              </Menu>,
            )
          }
        />
        {children}
      </View>
      {text.trim() !== '' && <ResourceSuggestions text={text} onChosen={() => setText('')} />}
      <FilterStatus searched={keywords} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { width: '100%', alignSelf: 'center', paddingLeft: 12, paddingRight: 6, paddingVertical: 4 },
  line: { flexDirection: 'row', alignItems: 'center' },
  clear: { marginVertical: -1 },
  first: { marginLeft: 4 },
});
