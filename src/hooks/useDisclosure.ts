import {useState} from 'react';
import {Keyboard} from 'react-native';

/** The open state of a dialog or sheet. */
export function useDisclosure() {
  const [isOpen, setIsOpen] = useState(false);

  function open() {
    // A tap on a control keeps the keyboard open, and it would cover the dialog or sheet.
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return {isOpen, open, close: () => setIsOpen(false)};
}
