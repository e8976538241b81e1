// The short text that the empty reader offers to try.
import type { Draft } from '../../lib/reading/draft';

export const STARTER_TEXT: Draft = {
  title: '路口的茶馆',
  body: [
    '我家附近的路口有一家小茶馆。老板是一位老奶奶，她养了两只猫。',
    '每个星期六下午，我都去那儿看书。奶奶总是笑着问我：“今天想喝红茶还是绿茶？”',
    '有一次，书里有很多字我不认识，看得很慢。奶奶说：“别着急。每天认识几个字，慢慢就懂了。”',
    '现在，那本书我已经看完了。',
  ].join('\n'),
};
