import { inherited, readFields, valuesOf, type Field } from '../pdf/fields';
import { isHidden, readPages } from '../pdf/pages';
import { readRestrictions } from '../pdf/restrictions';
import type { PdfFile } from '../pdf/syntax/pdf-file';
import { dict, Ref, type Dict, type Value } from '../pdf/syntax/values';
import type { CheckedSignature } from './check-signature';
import { signatureId } from './find-signatures';
import type { LaterMark } from './later-marks';
import { sameObjects, type Allowances } from './same-objects';

/** What signing programs update along the way. None of it is drawn on a page. */
const BOOKKEEPING = ['DSS', 'Extensions', 'Version', 'Metadata', 'ITXT'];
const TAGGING = ['StructTreeRoot', 'MarkInfo'];
const SET_BY_SIGNING = ['V', 'AP', 'AS', 'F', 'Ff', 'MK', 'DA', 'DR', 'Lock', 'P', 'Type', 'M'];
const SET_BY_FILLING = ['V', 'AP', 'AS', 'Ff'];
const DESCRIPTIVE = ['Title', 'Author', 'Subject', 'Keywords'];

const numberOf = (entry: Value | undefined) => (entry instanceof Ref ? entry.number : undefined);

/** Sets the revision that a signature covers beside the file as it is now. */
export class RevisionComparison {
  /** The widgets that were added or signed, still to be judged by what they cover. */
  readonly marks: LaterMark[] = [];
  private readonly allowances: Allowances = new Map();
  private readonly before: Value[] = [];
  private readonly after: Value[] = [];
  private readonly widgets = new Map<Dict, Omit<LaterMark, 'page' | 'widget'>>();
  private readonly unclaimed: Map<string, CheckedSignature>;

  constructor(
    private readonly signed: PdfFile,
    private readonly final: PdfFile,
    /** The unaltered signatures that were made afterwards. */
    private readonly later: CheckedSignature[],
    /** Whether a later trusted signature covers the fields as they are now. */
    private readonly allowsFills: boolean,
  ) {
    this.unclaimed = new Map(later.map((signature) => [signature.id, signature]));
  }

  /** Whether the two differ in nothing but signatures, validation data and allowed fills. */
  addsOnlySignatures(): boolean {
    return (
      this.matchCatalog() &&
      this.matchFields() &&
      this.matchPages() &&
      sameObjects(this.signed, this.final, [this.before, this.after], this.allowances)
    );
  }

  private expectSame(before: Value | undefined, after: Value | undefined) {
    this.before.push(before ?? null);
    this.after.push(after ?? null);
  }

  private allow(before: Dict, later: Dict, keys: string[]) {
    this.allowances.set(before, { later, keys });
    this.expectSame(before, later);
  }

  private matchCatalog(): boolean {
    const { signed, final } = this;
    const stores: [Value, Value] = [
      signed.get(signed.catalog, 'DSS'),
      final.get(final.catalog, 'DSS'),
    ];
    const isSigned = this.later.length > 0;
    if (!isSigned && sameObjects(signed, final, stores, new Map())) return false;

    this.allow(signed.catalog, final.catalog, [
      'AcroForm',
      ...BOOKKEEPING,
      ...(isSigned ? TAGGING : []),
    ]);
    this.expectSame(signed.trailer.get('Encrypt'), final.trailer.get('Encrypt'));
    if (signed.encryption) {
      this.expectSame(signed.array(signed.trailer, 'ID')[0], final.array(final.trailer, 'ID')[0]);
    }
    for (const key of DESCRIPTIVE) {
      const stated = final.get(final.trailer, 'Info', key);
      if (stated !== null) this.expectSame(signed.get(signed.trailer, 'Info', key), stated);
    }
    return true;
  }

  private matchForm(hasOtherFields: boolean) {
    const { signed, final } = this;
    const before = signed.dict(signed.catalog, 'AcroForm') ?? dict();
    const after = final.dict(final.catalog, 'AcroForm') ?? dict();
    // Readers draw the other fields from the form's defaults; a mark brings its own drawing.
    const defaults = hasOtherFields ? [] : ['DA', 'Q', 'NeedAppearances'];
    const unset = before.has('DA') ? [] : ['DA'];
    this.allow(before, after, ['Fields', 'SigFlags', 'DR', ...defaults, ...unset]);
    if (!hasOtherFields) return;
    for (const [kind, resources] of signed.dict(before, 'DR') ?? []) {
      for (const [name, resource] of signed.dict(resources) ?? []) {
        if (kind !== 'XObject') this.expectSame(resource, final.dict(after, 'DR', kind)?.get(name));
      }
    }
  }

  /** The later signature that a field holds. Each can account for one field only. */
  private claim({ signature }: Field): CheckedSignature | undefined {
    const id = signature ? signatureId(this.final, signature) : '';
    const claimed = this.unclaimed.get(id);
    this.unclaimed.delete(id);
    return claimed;
  }

  private noteWidgets(
    field: Field,
    signature: LaterMark['signature'],
    origin: LaterMark['origin'],
  ) {
    for (const { dict: widget } of field.widgets) {
      // Readers go by what the widget says it is, not by where the form lists it.
      const isMark =
        (inherited(this.final, widget, 'FT') ?? 'Sig') === 'Sig' &&
        this.final.get(widget, 'Subtype') === 'Widget';
      const bringsActions =
        origin !== 'prepared' && ['A', 'AA'].some((key) => inherited(this.final, widget, key));
      if (isMark && !bringsActions) this.widgets.set(widget, { signature, origin });
    }
  }

  private matchFields(): boolean {
    const keyOf = ({ entry, name }: Field) => numberOf(entry) ?? name;
    const earlier = readFields(this.signed);
    const unmatched = new Map(earlier.map((field) => [keyOf(field), field]));
    const answered = new Set(earlier.filter((field) => !field.isSignature).map(({ name }) => name));
    this.matchForm(answered.size > 0);
    const { locks, forbidsChanges } = readRestrictions(this.signed, earlier);
    const isOpen = (field: Field) =>
      !forbidsChanges && !locks(field.name) && valuesOf(this.signed, field).length === 0;

    for (const field of readFields(this.final)) {
      const before = unmatched.get(keyOf(field));
      unmatched.delete(keyOf(field));
      const signature = before?.signature ? undefined : this.claim(field);
      if (!before) {
        if (!field.isSignature || (field.dict.has('V') && !signature)) return false;
        // Readers merge fields of one name, and then show one value in both.
        if (answered.has(field.name)) return false;
        // Objects are numbered in the order in which they are added.
        const isNewer = (numberOf(field.entry) ?? 0) > (numberOf(field.dict.get('V')) ?? Infinity);
        this.noteWidgets(field, signature, isNewer ? 'own' : 'added');
      } else if (before.name !== field.name) {
        return false;
      } else if (signature) {
        this.noteWidgets(field, signature, 'prepared');
        const parts = [field, ...field.widgets];
        [before, ...before.widgets].forEach((part, index) => {
          const now = parts[index]?.dict ?? dict();
          // Programs that draw no mark shrink the field that they sign to nothing.
          const isUnseen = this.final.numbers(now, 'Rect').every((corner) => corner === 0);
          this.allow(part.dict, now, isUnseen ? [...SET_BY_SIGNING, 'Rect'] : SET_BY_SIGNING);
        });
      } else if (
        this.allowsFills &&
        !before.isSignature &&
        isOpen(before) &&
        valuesOf(this.final, field).length > 0
      ) {
        const parts = [field, ...field.widgets];
        [before, ...before.widgets].forEach((part, index) =>
          this.allow(part.dict, parts[index]?.dict ?? dict(), SET_BY_FILLING),
        );
      } else {
        this.expectSame(before.entry, field.entry);
      }
    }
    return unmatched.size === 0;
  }

  private matchPages(): boolean {
    const { signed, final } = this;
    const pages = readPages(signed);
    const finalPages = readPages(final);
    for (const page of pages) {
      const now = finalPages[page.index]?.dict ?? dict();
      this.allow(page.dict, now, ['Annots', 'Tabs', 'StructParents']);
      const earlier = signed.array(page.dict, 'Annots');
      const shown = new Set(earlier.filter((entry) => !isHidden(signed, entry)).map(numberOf));
      const listed = new Set(earlier.map(numberOf));
      const kept = final.array(now, 'Annots').filter((entry) => {
        const widget = final.dict(entry);
        const noted = widget && this.widgets.get(widget);
        if (!noted) return true;
        const isInPlace =
          noted.origin === 'own' ? final.get(widget, 'P') === now : shown.has(numberOf(entry));
        this.marks.push({ ...noted, page, widget, origin: isInPlace ? noted.origin : 'added' });
        return listed.has(numberOf(entry));
      });
      this.expectSame(earlier, kept);
    }
    return pages.length === finalPages.length;
  }
}
