import {tva} from '@gluestack-ui/utils/nativewind-utils';
import {Children, isValidElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {Pressable} from '../pressable';
import {shadows} from '../theme';

const cardStyle = tva({
  base: 'gap-3 rounded-card bg-card px-4 py-4',
  variants: {divided: {true: 'gap-0 py-[5px]'}},
});

interface CardProps {
  children: ReactNode;
  /** Treats each child as a row, with a line between rows. */
  divided?: boolean;
  onPress?: () => void;
  className?: string;
  'aria-label'?: string;
}

export function Card({children, divided, onPress, className, ...props}: CardProps) {
  const surface = {className: cardStyle({divided, class: className}), style: shadows.card};
  const content = divided ? <DividedRows>{children}</DividedRows> : children;

  return onPress ? (
    <Pressable onPress={onPress} {...surface} {...props}>
      {content}
    </Pressable>
  ) : (
    <View role={props['aria-label'] ? 'group' : undefined} {...surface} {...props}>
      {content}
    </View>
  );
}

export function CardRow({first, children}: {first: boolean; children: ReactNode}) {
  return <View className={`border-line py-[11px] ${first ? '' : 'border-t'}`}>{children}</View>;
}

/** Renders each child as a row, with a line between rows. */
export function DividedRows({children}: {children: ReactNode}) {
  return (
    <View>
      {Children.toArray(children).map((row, index) => (
        <CardRow key={isValidElement(row) ? row.key : index} first={index === 0}>
          {row}
        </CardRow>
      ))}
    </View>
  );
}

export function Divider() {
  return <View className="h-px bg-line" />;
}
