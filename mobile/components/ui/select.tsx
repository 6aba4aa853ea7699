import { Picker } from '@react-native-picker/picker'
import { useState } from 'react'
import { Platform, View } from 'react-native'
import { useCommonText } from '@/lib/i18n'
import { REM, colors, fonts, typeScale } from '@/lib/theme/tokens'
import { Button } from './button'
import { Field, PickerField, boxClass } from './field'
import { Icon } from './icon'
import { Sheet } from './sheet'
import type { ReactNode } from 'react'
import type { Option } from './chips'
import type { FieldLabels } from './field'

interface SelectProps<T> extends FieldLabels {
  options: ReadonlyArray<Option<T>>
  value: NoInfer<T> | null | undefined
  onChange: (value: NoInfer<T>) => void
  placeholder?: string
  disabled?: boolean
}

const inlineStyle = {
  flex: 1,
  minWidth: 0,
  minHeight: 46,
  marginHorizontal: 8,
  color: colors.ink,
  backgroundColor: colors.transparent,
  fontFamily: fonts.regular,
  fontSize: typeScale.input[0],
  outlineWidth: 0,
  ...Platform.select({
    web: {
      appearance: 'none',
      fontSize: `${typeScale.input[0] / REM}rem` as unknown as number,
      marginHorizontal: 0,
      paddingLeft: 12,
      paddingRight: 36,
    },
  }),
}

/** The system's own list. An option whose value is null can stand for "none". */
export function Select<T>({
  options,
  value,
  onChange,
  placeholder,
  ...field
}: SelectProps<T>): ReactNode {
  const t = useCommonText()
  const [open, setOpen] = useState(false)
  const chosen = options.find((option) => option.value === value)
  const isWheel = Platform.OS === 'ios'

  const picker = (
    <Picker
      aria-label={field.label}
      enabled={!field.disabled}
      selectedValue={chosen ? String(chosen.value) : ''}
      onValueChange={(picked) => {
        const option = options.find(
          (candidate) => String(candidate.value) === picked,
        )
        if (option) onChange(option.value)
      }}
      style={isWheel ? undefined : inlineStyle}
    >
      {!chosen && <Picker.Item label={placeholder ?? t('choose')} value="" />}
      {options.map((option) => (
        <Picker.Item
          key={String(option.value)}
          label={option.label}
          value={String(option.value)}
        />
      ))}
    </Picker>
  )

  if (!isWheel) {
    return (
      <Field {...field}>
        <View className={boxClass(field)}>
          {picker}
          {Platform.OS === 'web' && (
            <View pointerEvents="none" className="absolute right-3">
              <Icon name="chevron-down" size={18} tone="quiet" />
            </View>
          )}
        </View>
      </Field>
    )
  }
  const close = (): void => setOpen(false)
  return (
    <>
      <PickerField
        {...field}
        text={chosen?.label}
        placeholder={placeholder}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        title={field.label}
        onClose={close}
        footer={<Button label={t('done')} onPress={close} />}
      >
        {picker}
      </Sheet>
    </>
  )
}
