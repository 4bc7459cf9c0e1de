import { focusNext, mountedFields } from './registry';

const inputAt = line => ({
  line,
  focus: jest.fn(),
  blur: jest.fn(),
  compareDocumentPosition: other => (other.line > line ? 4 : 2),
});

test('Next follows the order on screen, not the order in which fields were added', () => {
  const control = {};
  const [weight, freight, addedLine] = [1, 3, 2].map(inputAt);
  for (const [name, input] of Object.entries({ weight, freight, addedLine }))
    mountedFields(control).set(name, { input });

  focusNext(control, weight);
  expect(addedLine.focus).toHaveBeenCalled();
  expect(freight.focus).not.toHaveBeenCalled();

  focusNext(control, freight);
  expect(freight.blur).toHaveBeenCalled();
});
