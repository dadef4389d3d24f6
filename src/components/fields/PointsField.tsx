import type { ReactElement } from 'react';
import { View } from 'react-native';

import { POINTS_PRESETS } from '../../config/defaults';
import { parseWholeNumber } from '../../services/input/parseWholeNumber';
import { formatCount } from '../../services/model/display';
import { ChoiceRow } from '../kit/ChoiceRow';
import { layout } from '../kit/layout';
import { NUMBER_INPUT_PROPS } from './Input';
import { TextField, type TextFieldProps } from './TextField';

export function PointsField(fieldProps: TextFieldProps): ReactElement {
  const parsed = parseWholeNumber(fieldProps.value);
  return (
    <View style={layout.attachedStack}>
      <TextField {...NUMBER_INPUT_PROPS} {...fieldProps} />
      <ChoiceRow
        label="Points presets"
        values={POINTS_PRESETS}
        selectedValue={POINTS_PRESETS.find((points) => parsed.ok && points === parsed.value)}
        getText={String}
        getLabel={(points) => formatCount(points, 'point')}
        onSelect={(points) => fieldProps.onChangeText(String(points))}
      />
    </View>
  );
}
