import { TitledNote } from '../../components/TitledNote';

const NOTES = [
  { title: 'Made for adults', text: 'This is not an infant or child meal plan.' },
  {
    title: 'Sharing with a child',
    text: 'A supervising adult must adapt the shape, size and texture of any food served to a child, to reduce choking risk.',
  },
  {
    title: 'Not medical advice',
    text: 'Sorrel is for food education and cooking organization. It does not diagnose, treat, cure or prevent disease. Check ingredients and recipe cautions, and seek qualified guidance for allergies, pregnancy, prescribed diets, medical conditions, older adults and food-safety concerns.',
  },
];

export function NoticeNotes() {
  return NOTES.map(({ title, text }) => (
    <TitledNote key={title} title={title} ground="page" paragraphs={[text]} />
  ));
}
