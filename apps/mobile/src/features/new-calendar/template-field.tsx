import { TEMPLATE_NAMES, type TemplateName } from '@advent/domain/options';
import type { LucideIcon } from 'lucide-react-native';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import Plane from 'lucide-react-native/icons/plane';
import Smile from 'lucide-react-native/icons/smile';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import type { ReactElement } from 'react';
import { Chip, ChipRow } from '../../components/chip';
import { FieldGroup } from '../../components/field-group';
import { Text } from '../../components/text';

const TEMPLATE_CHIPS: Record<TemplateName, { label: string; icon: LucideIcon }> = {
  partner: { label: 'Partner', icon: Heart },
  friend: { label: 'Friend', icon: Smile },
  family: { label: 'Family', icon: House },
  'long-distance': { label: 'Long distance', icon: Plane },
  blank: { label: 'Blank', icon: SquareDashed },
};

interface TemplateFieldProps {
  value: TemplateName;
  onChange: (template: TemplateName) => void;
}

export function TemplateField({ value, onChange }: TemplateFieldProps): ReactElement {
  return (
    <FieldGroup label="Start from">
      <ChipRow>
        {TEMPLATE_NAMES.map((template) => (
          <Chip
            key={template}
            {...TEMPLATE_CHIPS[template]}
            isSelected={template === value}
            onPress={() => {
              onChange(template);
            }}
          />
        ))}
      </ChipRow>
      <Text variant="caption" color="textMuted">
        {value === 'blank'
          ? 'Every door starts empty.'
          : 'Some doors come written, the rest with an idea. You can change every word.'}
      </Text>
    </FieldGroup>
  );
}
