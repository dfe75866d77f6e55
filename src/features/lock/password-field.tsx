import { useState, type ComponentProps, type ReactElement } from 'react';

import { IconButton } from '@/shared/components/icon-button';
import { TextField } from '@/shared/components/text-field';

type PasswordFieldProps = Omit<ComponentProps<typeof TextField>, 'secureTextEntry' | 'trailing'>;

/** A TextField with a show/hide button, whose text the keyboard neither corrects nor stores. */
export function PasswordField(props: PasswordFieldProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      {...props}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? 'visibility_off' : 'visibility'}
          label={isVisible ? 'Hide password' : 'Show password'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
