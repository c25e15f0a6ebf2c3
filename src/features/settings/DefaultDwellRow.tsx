import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DwellStepper, getDwellErrorMessage } from '../../ui/DwellStepper';
import { FieldError } from '../../ui/FieldError';
import { ListRow } from '../../ui/ListRow';
import { SPACING } from '../../ui/tokens';
import { useHasNarrowRows } from '../../ui/useHasNarrowRows';

const TITLE = 'Time per page';

interface DefaultDwellRowProps {
  dwellSeconds: number;
  onChange: (dwellSeconds: number) => void;
}

export function DefaultDwellRow({ dwellSeconds, onChange }: DefaultDwellRowProps): ReactElement {
  const [isValid, setIsValid] = useState(true);
  const isStacked = useHasNarrowRows();
  const stepper = (
    <DwellStepper
      accessibilityLabel={TITLE}
      dwellSeconds={dwellSeconds}
      onChange={onChange}
      onValidityChange={setIsValid}
    />
  );
  return (
    <View>
      <ListRow
        icon={Timer}
        title={TITLE}
        subtitle="For new pages"
        trailing={isStacked ? undefined : stepper}
      />
      {isStacked && <View style={[styles.extraLine, styles.stepperLine]}>{stepper}</View>}
      {!isValid && (
        <View style={styles.extraLine}>
          <FieldError message={getDwellErrorMessage(dwellSeconds)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  extraLine: { paddingHorizontal: SPACING.padding, paddingBottom: SPACING.group },
  stepperLine: { alignItems: 'flex-end' },
});
