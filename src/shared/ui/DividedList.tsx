import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Divider } from './Divider';

/** Stacks its children with a divider between each rendered pair. */
export function DividedList({ children }: PropsWithChildren) {
  return (
    <View>
      {Children.map(Children.toArray(children), (child, index) => (
        <>
          {index > 0 && <Divider />}
          {child}
        </>
      ))}
    </View>
  );
}
