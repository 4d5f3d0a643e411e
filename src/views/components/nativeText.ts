import { createContext, type ComponentType, type Ref } from 'react';
import {
  Text,
  TextInput,
  type TextInputProps,
  type TextProps,
} from 'react-native';

export interface NativeTextComponents {
  Text: ComponentType<TextProps>;
  TextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
}

/** The components that apply the system's text size. An entry point can provide others. */
export const NativeTextContext = createContext<NativeTextComponents>({
  Text,
  TextInput,
});
