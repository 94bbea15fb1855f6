import { COLORS } from '@/theme/colors';

import { MESSAGE_COLORS, renderSignInMessage } from '../../../functions/src/signInMessage';

describe('renderSignInMessage', () => {
  it("uses the app's light colors", () => {
    expect(COLORS.light).toMatchObject(MESSAGE_COLORS);
  });

  it('has no link or remote resource', () => {
    expect(renderSignInMessage('012345', 10).html).not.toMatch(/href=|src=|url\(/);
  });
});
