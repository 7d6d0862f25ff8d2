import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '@/i18n';
import { commonMessages } from '@/i18n/messages/common';
import { DRAG_HIDES_KEYBOARD, FOCUS_RAISES_KEYBOARD } from '@/platform/text-input';
import { List, SHORT_ROWS } from '../List';
import { Button } from '../Button';
import { CheckMark } from '../Checkbox';
import { Dot } from '../Chip';
import { FieldMessage, Input } from '../Field';
import { Icon } from '../Icon';
import { Fill, Row } from '../Layout';
import { useOverlay } from '../Overlay';
import { KEEP_OFFSET } from '../ScrollArea';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { useIsWide } from '../theme';
import { Touchable } from '../Touchable';

export interface Option {
  id: string;
  name: string;
  detail?: string;
  colour?: string;
}

interface PickerProps {
  title: string;
  /** The options that match the search text. */
  search(text: string): readonly Option[];
  /** Left out where an option is something to do or to open, rather than a value. */
  chosenIds?: readonly string[];
  /** Stands above the options. */
  note?: string;
  /** Several can be chosen, and the sheet stays open until Done. */
  multiple?: boolean;
  onPick(id: string): void;
  /** Lets the search text become a new option. `create` gives an error message, or nothing if it worked. */
  creation?: { hint: string; isNamed(option: Option, name: string): boolean; create(name: string): string | undefined };
}

const ROW_HEIGHT = 48;

/** A searchable list for `present`, of any length. */
export function Picker({ title, search, chosenIds, note, multiple, onPick, creation }: PickerProps) {
  const t = useMessages(commonMessages);
  const { close } = useOverlay();
  const wide = useIsWide();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const options = useMemo(() => search(text), [search, text]);
  const [height] = useState(() => Math.max(3, Math.min(options.length + 1, 7.5)) * ROW_HEIGHT);
  const name = text.trim();
  const creatable = creation && name !== '' && !options.some((option) => creation.isNamed(option, name));

  const pick = (id: string) => {
    onPick(id);
    if (!multiple) close();
  };
  /** These return whether they succeeded. */
  const create = (): boolean => {
    const refusal = creation?.create(name);
    setError(refusal);
    if (refusal) return false;
    setText('');
    if (!multiple) close();
    return true;
  };
  const takeTyped = (): boolean => {
    if (creatable) return create();
    const match = name ? (options.find((option) => creation?.isNamed(option, name)) ?? options[0]) : undefined;
    if (match && !(multiple && chosenIds?.includes(match.id))) pick(match.id);
    if (match) setText('');
    return true;
  };
  // Text that finds options was a search; text that finds none is a name to keep.
  const done = () => (options.length > 0 || takeTyped()) && close();

  return (
    <Sheet
      title={title}
      width={440}
      unscrolled
      footer={multiple && <Button large variant="solid" label={t.done} onPress={done} />}
    >
      <View style={styles.search}>
        <Row>
          <Input
            icon="search"
            label={t.search}
            placeholder={creation?.hint ?? t.search}
            value={text}
            invalid={Boolean(error)}
            autoFocus={wide && !FOCUS_RAISES_KEYBOARD}
            autoCorrect={false}
            submitBehavior="submit"
            onSubmitEditing={takeTyped}
            onChangeText={(typed) => {
              setText(typed);
              setError(undefined);
            }}
          />
        </Row>
        <FieldMessage error={error} hint={options.length === 0 && name && !creatable ? t.noMatches : note} />
        {creatable && <Button icon="add" label={t.createNamed(name)} onPress={create} />}
      </View>
      <View role={multiple || !chosenIds ? 'group' : 'radiogroup'} aria-label={title} style={[styles.list, { height }]}>
        <List
          {...SHORT_ROWS}
          data={options}
          extraData={chosenIds}
          keyExtractor={(option) => option.id}
          keyboardShouldPersistTaps="handled"
          {...DRAG_HIDES_KEYBOARD}
          maintainVisibleContentPosition={KEEP_OFFSET}
          renderItem={({ item }) => {
            const chosen = chosenIds?.includes(item.id);
            return (
              <Touchable
                role={multiple ? 'checkbox' : chosenIds ? 'radio' : 'button'}
                aria-checked={chosen}
                onPress={() => pick(item.id)}
                style={styles.row}
              >
                {item.colour && <Dot colour={item.colour} size={12} />}
                <Fill>
                  <Text variant="medium" numberOfLines={2}>
                    {item.name}
                  </Text>
                  {item.detail && (
                    <Text variant="secondary" tone="accent" numberOfLines={1}>
                      {item.detail}
                    </Text>
                  )}
                </Fill>
                {multiple ? <CheckMark checked={Boolean(chosen)} /> : chosen && <Icon name="check" />}
              </Touchable>
            );
          }}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: 18, paddingBottom: 6, gap: 6 },
  list: { flexShrink: 1, paddingHorizontal: 8 },
  row: {
    minHeight: ROW_HEIGHT,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: 15,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
});
