import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { colorScheme } from 'nativewind';
import { useState } from 'react';
import { Modal, Platform } from 'react-native';
import { Button, DateField, Photo, Sheet, TextField } from '@/ui';
import { registerCleanup } from '../support/cleanup';
import { renderUi } from '../support/renderUi';

function setPlatform(name) {
  const property = jest.replaceProperty(Platform, 'OS', name);
  registerCleanup(() => property.restore());
}

describe('Button', () => {
  test.each([
    ['dark', '#60a5fa'],
    ['light', '#2563eb'],
  ])('resolves its classes to native styles in the %s theme', async (scheme, backgroundColor) => {
    colorScheme.set(scheme);

    await renderUi(<Button label="Отправить" onPress={jest.fn()} />);

    expect(screen.getByRole('button')).toHaveStyle({ backgroundColor, minHeight: 52 });
  });

  test('ignores presses while loading', async () => {
    const onPress = jest.fn();
    await renderUi(<Button label="Отправить" onPress={onPress} loading />);

    await userEvent.press(screen.getByRole('button'));

    expect(onPress).not.toHaveBeenCalled();
  });
});

test('TextField counts code points after trimming', async () => {
  await renderUi(
    <TextField label="Вопрос" value=" да👍 " onChangeText={jest.fn()} counterLimit={10} />,
  );

  expect(screen.getByText('3 / 10')).toBeOnTheScreen();
});

test('TalkBack can read the label of a TextField that has text', async () => {
  setPlatform('android');

  await renderUi(<TextField label="Телефон" value="8" onChangeText={jest.fn()} />);

  expect(screen.getByText('Телефон', { includeHiddenElements: false })).toBeOnTheScreen();
});

test('a screen reader announces the error of a TextField with the field', async () => {
  await renderUi(
    <TextField label="Телефон" value="8" onChangeText={jest.fn()} error="Мало цифр" />,
  );

  expect(screen.getByHintText('Мало цифр')).toHaveAccessibleName('Телефон');
});

test.each([
  ['done', 'Готово'],
  ['next', 'Далее'],
])(
  'the button above a number pad with returnKeyType=%s reads «%s»',
  async (returnKeyType, label) => {
    await renderUi(
      <TextField label="Телефон" value="" onChangeText={jest.fn()} returnKeyType={returnKeyType} />,
    );

    expect(screen.getByLabelText('Телефон')).toHaveProp('inputAccessoryViewButtonLabel', label);
  },
);

describe('DateField', () => {
  function BirthDateField({ initialText = '' }) {
    const [text, setText] = useState(initialText);
    return (
      <DateField
        label="Дата рождения"
        value={text}
        onChangeText={setText}
        maximumDate="2008-01-01"
      />
    );
  }

  async function openPicker() {
    await userEvent.press(screen.getByRole('button', { name: /выбрать в календаре/ }));
    return screen.getByTestId('date-picker');
  }

  test('adds dots to typed digits', async () => {
    await renderUi(<BirthDateField />);

    await userEvent.type(screen.getByLabelText('Дата рождения'), '15061996');

    expect(screen.getByLabelText('Дата рождения')).toHaveDisplayValue('15.06.1996');
  });

  test('shows the date from the native picker', async () => {
    await renderUi(<BirthDateField />);

    fireEvent(await openPicker(), 'valueChange', {}, new Date(1996, 5, 15));
    if (Platform.OS === 'ios') {
      await userEvent.press(screen.getByRole('button', { name: 'Готово' }));
    }

    expect(screen.getByLabelText('Дата рождения')).toHaveDisplayValue('15.06.1996');
  });

  test('a re-render does not reset the open Android dialog', async () => {
    setPlatform('android');
    await renderUi(<BirthDateField />);
    const { onValueChange, onDismiss } = (await openPicker()).props;

    await screen.rerenderAsync(<BirthDateField />);

    expect(screen.getByTestId('date-picker').props).toMatchObject({ onValueChange, onDismiss });
  });

  test('opens the picker at maximumDate when the typed date is later', async () => {
    await renderUi(<BirthDateField initialText="01.01.2030" />);

    const picker = await openPicker();

    expect(picker.props.value.getFullYear()).toBe(2008);
  });
});

test('Sheet closes on Android Back', async () => {
  const onClose = jest.fn();
  await renderUi(<Sheet visible title="Банк" onClose={onClose} />);

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

describe('Photo', () => {
  const getSource = () => screen.UNSAFE_queryByType(Image)?.props.source;
  const failLoading = () => act(async () => screen.UNSAFE_getByType(Image).props.onError());

  afterEach(() => jest.useRealTimers());

  test('shows previewUri when uri fails', async () => {
    await renderUi(<Photo uri="full" previewUri="card" />);

    await failLoading();

    expect(getSource()).toBe('card');
  });

  test('loads a new uri after a failure, as in a recycled row', async () => {
    await renderUi(<Photo uri="first" />);
    await failLoading();

    await screen.rerenderAsync(<Photo uri="second" />);

    expect(getSource()).toBe('second');
  });

  test('retries 20 seconds after a failure', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    await renderUi(<Photo uri="full" />);
    await failLoading();
    expect(getSource()).toBeUndefined();

    act(() => jest.advanceTimersByTime(20_000));

    expect(getSource()).toBe('full');
  });
});
