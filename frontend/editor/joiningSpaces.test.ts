import { addJoiningSpaces } from './joiningSpaces';

test.each([
  ['She left.', 'Then', '', 'She left. Then'],
  ['She left. ', ' Then', '', 'She left. Then'],
  ['彼女は', '笑った', '', '彼女は笑った'],
  ['終わり。', 'Aria', '', '終わり。Aria'],
  ['그녀는', '웃었다', '', '그녀는 웃었다'],
  ['', ' Then', '', 'Then'],
  ['She said, “', 'Wait.', '”', 'She said, “Wait.”'],
  ['She said, "', 'Wait.', '"', 'She said, "Wait."'],
  ['"Go."', '"No."', '', '"Go." "No."'],
  ['She left', ', smiling.', '', 'She left, smiling.'],
  ['She left. ', 'It rained.', 'He stayed.', 'She left. It rained. He stayed.'],
  ['She left.', 'It rained.', ' He stayed.', 'She left. It rained. He stayed.'],
  ['She left.', 'One. \r\n\r\n Two.', '', 'She left. One.\nTwo.'],
])('joins %j, %j and %j as %j', (textBefore, text, textAfter, expected) => {
  expect(textBefore + addJoiningSpaces(textBefore, text, textAfter) + textAfter).toBe(expected);
});
