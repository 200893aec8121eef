export const LONG_TITLE =
  'Notes from the second planning meeting about the roof, the gutters and the Donaudampfschifffahrtsgesellschaft';

const LONG_SENTENCE =
  'Ask whether the quote covers scaffolding, waste removal and the slates that break on the way down';

/** A page whose title, properties, links and tasks are all too long for one line. */
export const LONG_FILES = {
  [`pages/${LONG_TITLE}.md`]: `a-property-with-a-very-long-name:: ${LONG_SENTENCE}
tags:: home, project, roof, a tag that is far too long to fit on one line of a phone

- TODO [#A] ${LONG_SENTENCE} #home
  SCHEDULED: <2025-03-12 Wed 09:30 .+2w>
  DEADLINE: <2025-03-14 Fri>
- https://example.com/${'roof/'.repeat(20)}
- ${LONG_SENTENCE}, see [[Kitchen remodel]]
	- {{query (task TODO)}}
`,
};

export const DEEP_OUTLINE = Array.from(
  {length: 16},
  (_, depth) => `${'\t'.repeat(depth)}- Level ${depth + 1} of the outline\n`,
).join('');

export const INTERNATIONAL_OUTLINE = `- מחר נזמין את האריחים עבור [[המטבח]] ונמדוד שוב את הקיר האחורי
	- TODO [#A] اتصل بالنجار قبل يوم الجمعة #المنزل
	  DEADLINE: <2025-03-13 Thu>
- 明日は[[台所]]のタイルを注文して、奥の壁をもう一度測る。
	- TODO 周五之前给木匠打电话 #家
	- 금요일 전에 **목수**에게 전화하기 🪚
- Mixed: the word שלום inside English, with 3 numbers
`;
