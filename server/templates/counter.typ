// The supplemental estimate. `content` is a serialized `PdfContent`: its strings are translated
// and formatted, and are never evaluated as markup.
#let data = json(sys.inputs.content)
#let labels = data.labels

#let colors = (
  foreground: rgb("#0f172a"),
  secondary: rgb("#334155"),
  muted: rgb("#55657c"),
  primary: rgb("#2563eb"),
  link: rgb("#1d4ed8"),
  border: rgb("#e2e8f0"),
  muted-fill: rgb("#f1f5f9"),
  info-fill: rgb("#dbeafe"),
)
#let divider = 0.6pt + colors.border

#let render-strong = text.with(weight: "semibold")
#let render-detail = text.with(size: 8.5pt, fill: colors.muted)
#let render-label(body) = render-strong(size: 7.5pt, fill: colors.muted, tracking: 0.02em, upper(body))
#let get-photo-label(number) = label("photo-" + str(number))

#let truncate-text(value, max-length) = {
  let clusters = value.clusters()
  if clusters.len() > max-length { clusters.slice(0, max-length).join() + "…" } else { value }
}

#let render-footer() = context {
  // A longer reference would push the page number off the page.
  let reference = truncate-text(data.reference, 48)
  let page-number = [#counter(page).display() #labels.page_of #counter(page).final().first()]
  set text(size: 7.5pt, fill: colors.muted)
  grid(
    columns: (3fr, 2fr),
    align: (left, right),
    stroke: (top: divider),
    inset: (top: 7pt),
    labels.disclaimer, [#reference · #box(page-number)],
  )
}

#let render-letterhead() = {
  let company = stack(
    spacing: 8pt,
    render-strong(size: 15pt, data.company_name),
    render-detail(data.company_contact),
  )
  if sys.inputs.logo != none {
    let logo = context {
      let natural = image(sys.inputs.logo, height: 38pt)
      if measure(natural).width > 100pt { image(sys.inputs.logo, width: 100pt) } else { natural }
    }
    company = grid(columns: (auto, 1fr), column-gutter: 10pt, align: horizon, logo, company)
  }
  grid(
    columns: (1fr, auto),
    column-gutter: 16pt,
    align: (left + horizon, right + horizon),
    company, stack(spacing: 8pt, render-strong(size: 15pt, labels.title), render-detail(data.issue)),
  )
  line(length: 100%, stroke: 2.2pt + colors.primary)
}

#let render-facts() = grid(
  columns: data.facts.len(),
  column-gutter: 1fr,
  inset: (x, _) => (left: if x > 0 { 10pt } else { 0pt }),
  ..data.facts.map(fact => stack(
    spacing: 6.5pt,
    render-label(fact.label),
    render-strong(size: 9pt, fact.value),
    render-detail(fact.detail),
  )),
)

#let render-summary() = {
  let amounts = (
    (labels.carrier_total, data.totals.carrier, colors.muted-fill),
    (labels.this_supplement, data.totals.supplement, colors.info-fill),
    (labels.revised_total, data.totals.revised, colors.muted-fill),
  ).filter(((_, amount, _)) => amount != none)
  grid(
    columns: (1fr,) * amounts.len(),
    column-gutter: 8pt,
    ..amounts.map(((name, amount, fill)) => block(
      width: 100%,
      fill: fill,
      radius: 5pt,
      inset: 11pt,
      stack(spacing: 8pt, render-label(name), render-strong(size: 16pt, amount)),
    )),
  )
}

// Returns two table rows. The number's cell spans both, which keeps them on one page.
#let render-line-cells((index, item)) = {
  let description = {
    render-strong(item.description)
    if item.payable_on_completion [ #render-strong[(#lower(labels.payable_on_completion))]]
    if item.code != "" [ #box(render-detail(item.code))]
  }
  let justification = text(size: 8.5pt, fill: colors.secondary, {
    item.justification
    if item.photo_number != none {
      let name = render-strong(fill: colors.link)[#labels.photo~#item.photo_number.]
      [ #link(get-photo-label(item.photo_number), name)]
    }
  })
  (
    table.cell(rowspan: 2, breakable: false, str(index + 1)),
    description,
    item.allowed_quantity,
    item.added_quantity,
    item.unit_price,
    render-strong(item.total),
    table.cell(colspan: 4, inset: (top: 3pt, bottom: 8pt), justification),
    [],
    table.hline(stroke: divider),
  )
}

#let render-lines() = table(
  columns: (auto, 1fr, auto, auto, auto, auto),
  align: (left, left, right, right, right, right),
  inset: (x, _) => (left: if x < 2 { 4pt } else { 12pt }, right: 4pt, top: 8pt, bottom: 3pt),
  stroke: none,
  table.header(
    ..("#", labels.item, labels.allowed, labels.added, labels.unit_price, labels.total).map(name => {
      table.cell(inset: (bottom: 7pt), render-label(name))
    }),
    table.hline(stroke: 0.8pt + colors.foreground),
  ),
  ..data.lines.enumerate().map(render-line-cells).flatten(),
)

#let render-totals() = block(breakable: false, grid(
  columns: (1fr, auto),
  column-gutter: 36pt,
  inset: (x: 4pt),
  render-detail(labels.pricing_note),
  grid(
    columns: 2,
    column-gutter: 32pt,
    row-gutter: 10pt,
    align: (left, right),
    ..if data.totals.payable_on_completion != none {
      (labels.payable_on_approval, data.totals.payable_on_approval)
      (labels.payable_on_completion, data.totals.payable_on_completion)
    },
    ..(labels.supplement_total, data.totals.supplement).map(render-strong.with(size: 10.5pt)),
  ),
))

#let render-photo((index, photo)) = block(breakable: false, {
  let content = sys.inputs.photos.at(index)
  let picture = context {
    let size = measure(image(content))
    let bound = if size.height > size.width { (height: 3.3in) } else { (width: 100%) }
    block(radius: 4pt, clip: true, image(content, alt: photo.label, ..bound))
  }
  stack(
    spacing: 7pt,
    [#block(picture)#get-photo-label(index + 1)],
    render-strong[#labels.photo #(index + 1). #photo.label],
    render-detail(photo.supported_items),
  )
})

#set document(title: labels.title + " " + data.reference, author: data.company_name, date: none)
#set page(paper: "us-letter", margin: (x: 0.6in, top: 0.6in, bottom: 0.9in), footer: render-footer())
// With contextual alternates, Inter prints 12x34 as 12×34.
#set text(font: ("Inter", "Noto Emoji"), size: 9.5pt, fill: colors.foreground, lang: data.language, features: (calt: 0))
#set par(leading: 0.68em, spacing: 15pt)
#show heading: it => block(below: 15pt, render-strong(size: 13pt, it.body))
// An unbroken word would run off its column. Empty boxes let it wrap and, unlike zero-width
// spaces, add nothing to a copied email address.
#show regex("\S{20,}"): it => box(it.text.clusters().chunks(4).map(array.join).join(box()))

#render-letterhead()
#render-facts()

#data.cover_note

#render-summary()
#v(-4pt)
#render-lines()
#render-totals()

#if data.photos.len() > 0 {
  pagebreak()
  heading(labels.photos)
  grid(columns: (1fr, 1fr), column-gutter: 16pt, row-gutter: 22pt, ..data.photos.enumerate().map(render-photo))
}
