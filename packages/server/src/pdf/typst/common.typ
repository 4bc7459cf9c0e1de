// Strings from JSON are never parsed as markup, so users' text stays text.
#let data = json(bytes(sys.inputs.json))

#let scripts = (
  "Bengali", "Gujarati", "Gurmukhi", "Kannada", "Malayalam",
  "Oriya", "Tamil", "Telugu", "Thai", "Arabic", "Hebrew", "SC", "KR",
).map(script => "Noto Sans " + script)

#let sans = ("Noto Sans", ..scripts)
#let mono = ("Noto Sans Mono", ..sans)

#let given(value) = value != none and value != ""
#let lines-of(address) = address.at("lines", default: ()).filter(given)
#let filled(facts) = facts.filter(fact => given(fact.at("value", default: none)))

// Typst lets a word run past its box, so a long one gets places to break. They
// are tiny gaps, not characters, so that copied text stays as it was typed.
#let long-word = regex("[^\\s\\p{Thai}\\p{Han}\\p{Hiragana}\\p{Katakana}]{17,}")
#let wrapping(value) = if value.contains(long-word) {
  show long-word: word => word.text.clusters().chunks(4).map(array.join).join(h(0.01pt))
  value
} else { value }

#let paragraph(lines) = lines.map(wrapping).join("\n")
