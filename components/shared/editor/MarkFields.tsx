import { memo } from 'react';
import { taskColour } from '@/core/model/colours';
import { useMessages } from '@/i18n';
import { fieldMessages } from '@/i18n/messages/fields';
import { Dot } from '@/ui/Chip';
import { anchorOf } from '@/ui/Menu';
import { present } from '@/ui/Overlay';
import { Text } from '@/ui/Text';
import { Toggle } from '@/ui/Toggle';
import { View } from 'react-native';
import { ColourMenu, colourName } from '@/components/shared/fields/ColourButton';
import { PickerRow } from '@/components/shared/fields/AttributeRow';
import type { Editor } from './useEditor';

type Props = Pick<Editor, 'task' | 'progress' | 'set'> & Pick<Editor['form'], 'colour' | 'flagged'>;

/** Flag and colour. */
export const MarkFields = memo(function MarkFields({ task, progress, set, ...form }: Props) {
  const t = useMessages(fieldMessages);
  const { colour = task.colour, flagged = task.flagged } = form;
  const name = colour === null ? undefined : colourName(colour);
  const colourText = name ? t.colours[name] : (colour ?? t.statusColour);
  return (
    <View>
      <Toggle icon="flag" label={t.flag} on={flagged} onChange={(on) => set({ flagged: on })} />
      <PickerRow
        icon="palette"
        label={t.colour}
        value={colourText}
        onPress={(event) =>
          present(
            <ColourMenu
              anchor={anchorOf(event)}
              value={colour}
              onPick={(hex) => set({ colour: hex })}
              onReset={() => set({ colour: null })}
            />,
          )
        }
      >
        <Dot colour={taskColour({ colour, status: progress.status })} size={14} />
        <Text variant="medium">{colourText}</Text>
      </PickerRow>
    </View>
  );
});
