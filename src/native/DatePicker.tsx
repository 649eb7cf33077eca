import {toCalendarDate} from '@keelmark/core';
import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {parseISO} from 'date-fns/parseISO';
import {useEffect, useEffectEvent, useState} from 'react';
import {
  Modal,
  Platform,
  PlatformColor,
  StyleSheet,
  Text,
  TouchableOpacity,
  View,
} from 'react-native';

import type {DatePickerProps} from '@infra/device/views';

/** The library's component would reopen the dialog, losing the selection, on each render. */
function AndroidDatePicker({initialDate, labels, onConfirm, onCancel}: DatePickerProps) {
  const confirmDate = useEffectEvent((date: Date) => onConfirm(toCalendarDate(date)));
  const cancelDialog = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseISO(initialDate),
      positiveButton: {label: labels.confirm},
      negativeButton: {label: labels.cancel},
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [initialDate, labels.confirm, labels.cancel]);

  return null;
}

function DialogButton({label, onPress}: {label: string; onPress: () => void}) {
  return (
    <TouchableOpacity accessibilityRole="button" style={styles.button} onPress={onPress}>
      <Text style={[styles.buttonLabel, {color: PlatformColor('link')}]}>{label}</Text>
    </TouchableOpacity>
  );
}

function IosDatePicker({initialDate, labels, onConfirm, onCancel}: DatePickerProps) {
  const [date, setDate] = useState(() => parseISO(initialDate));

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View
          accessibilityViewIsModal
          onAccessibilityEscape={onCancel}
          style={[styles.dialog, {backgroundColor: PlatformColor('tertiarySystemBackground')}]}
        >
          <Text accessibilityRole="header" style={[styles.title, {color: PlatformColor('label')}]}>
            {labels.title}
          </Text>
          <DateTimePicker
            mode="date"
            display="inline"
            value={date}
            onValueChange={(_event, selectedDate) => setDate(selectedDate)}
          />
          <View style={styles.actions}>
            <DialogButton label={labels.cancel} onPress={onCancel} />
            <DialogButton label={labels.confirm} onPress={() => onConfirm(toCalendarDate(date))} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

export function DatePicker(props: DatePickerProps) {
  return Platform.OS === 'ios' ? <IosDatePicker {...props} /> : <AndroidDatePicker {...props} />;
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'rgba(0, 0, 0, 0.4)',
  },
  dialog: {maxWidth: 360, padding: 12, borderRadius: 24},
  title: {padding: 8, fontSize: 17, fontWeight: '600', textAlign: 'center'},
  actions: {flexDirection: 'row'},
  button: {flex: 1, minHeight: 44, alignItems: 'center', justifyContent: 'center'},
  buttonLabel: {fontSize: 17},
});
