import type {WidgetSettings} from '../../../../components/dashboards/arrangeWidgets';
import type {TextRule} from '../../../../utils/fieldRules';
import {parseTypedNumber, validateTypedNumber} from '../../../../utils/metricValues';

export type WidgetForm = Omit<WidgetSettings, 'targetValue'> & {targetText: string};

const NEW_WIDGET: WidgetSettings = {
  metricKey: '',
  type: 'line',
  title: '',
  unit: '',
  aggregation: 'sum',
  targetValue: null,
  isLowerBetter: false,
  sortIndex: 0,
};

export function toWidgetForm({targetValue, ...settings}: WidgetSettings = NEW_WIDGET): WidgetForm {
  return {...settings, targetText: String(targetValue ?? '')};
}

export function toWidgetSettings({targetText, ...settings}: WidgetForm): WidgetSettings {
  const targetValue = parseTypedNumber(targetText) ?? 0;
  return {
    ...settings,
    unit: settings.unit.trim(),
    targetValue: settings.type === 'kpi' && targetValue > 0 ? targetValue : null,
  };
}

export const validateTarget: TextRule = text => {
  if (text.trim() === '') {
    return undefined;
  }
  return validateTypedNumber(text) ?? (Number(parseTypedNumber(text)) > 0 ? undefined : 'Enter a number above 0.');
};
