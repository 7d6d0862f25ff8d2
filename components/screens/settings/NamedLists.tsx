import { View } from 'react-native';
import type { PhaseItem, ResourceItem } from '@/core/edits/project';
import { useMessages } from '@/i18n';
import { settingsMessages } from '@/i18n/messages/settings';
import { ItemEditor } from '@/ui/EditableList';
import { Row } from '@/ui/Layout';
import { ShortList } from '@/ui/Reorder/ShortList';
import { ColourButton } from '@/components/shared/fields/ColourButton';

interface Props<Item> {
  items: readonly Item[];
  errorOf(id: string): string | undefined;
  onChange(items: readonly Item[]): void;
}

/** The props that rename and delete one item of a list. */
function editing<Item extends PhaseItem>({ items, errorOf, onChange }: Props<Item>, item: Item) {
  return {
    text: item.name,
    error: errorOf(item.id),
    onChangeText: (name: string) => onChange(items.map((other) => (other === item ? { ...item, name } : other))),
    onDelete: () => onChange(items.filter((other) => other !== item)),
  };
}

export function PhaseList(props: Props<PhaseItem>) {
  const t = useMessages(settingsMessages);
  return (
    <ShortList
      items={props.items}
      labelOf={(phase) => phase.name}
      onChange={props.onChange}
      renderItem={(phase) => <ItemEditor label={t.phaseName} {...editing(props, phase)} />}
    />
  );
}

export function ResourceList(props: Props<ResourceItem>) {
  const t = useMessages(settingsMessages);
  const recolour = (id: string, colour: string) =>
    props.onChange(props.items.map((item) => (item.id === id ? { ...item, colour } : item)));
  return (
    <View>
      {props.items.map((resource) => (
        <Row key={resource.id}>
          <ItemEditor
            label={t.resourceName}
            leading={
              <ColourButton
                label={t.colourOf(resource.name)}
                value={resource.colour}
                onPick={(colour) => recolour(resource.id, colour)}
              />
            }
            {...editing(props, resource)}
          />
        </Row>
      ))}
    </View>
  );
}
