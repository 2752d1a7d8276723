import { useQueryClient } from '@tanstack/react-query';

import { type TextFieldOptions, type TextFieldState, useTextField } from './useTextField';

/**
 * A `useTextField` whose text survives unmounting, in the query cache under `draftKey`. It suits
 * sheets, whose swipe dismissal cannot be intercepted on Android. An empty draft is ignored.
 */
export function useDraftTextField(draftKey: string, options: TextFieldOptions): TextFieldState {
  const queryClient = useQueryClient();
  const queryKey = ['drafts', draftKey];
  const initialText = queryClient.getQueryData<string>(queryKey) || options.initialText;
  const field = useTextField({ ...options, initialText });

  return {
    ...field,
    setText: (text) => {
      queryClient.setQueryData(queryKey, text);
      field.setText(text);
    },
  };
}
