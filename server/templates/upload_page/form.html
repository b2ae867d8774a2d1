<section
  id="form"
  data-max-file-bytes="{{ self::MAX_FILE_BYTES }}"
  data-max-upload-bytes="{{ self::MAX_UPLOAD_BYTES }}"
  data-max-photo-count="{{ self::MAX_PHOTOS_PER_DOCUMENT }}"
  data-page-label="{{ self.translate_key("upload-page.page")? }}"
  data-remove-label="{{ self.translate_key("upload-page.remove")? }}"
  data-connection-error="{{ self.translate_key("upload-page.connection-error")? }}"
  data-file-size-error="{{ self.translate_key("error-file_too_large")? }}"
  data-photo-count-error="{{ self.translate_key("upload-page.too-many-photos")? }}"
>
  <h1>{{ self.translate_key("upload-page.title")? }}</h1>
  <p class="with-icon"><svg aria-hidden="true"><use href="#map-pin"/></svg>{{ link.address }}</p>
  <p>{{ self.translate_key("upload-page.introduction")? }}</p>
  <fieldset id="controls">
    <noscript><p class="error">{{ self.translate_key("upload-page.script-required")? }}</p></noscript>
    <ol id="files" hidden></ol>
    <p id="error" class="error" role="alert" hidden></p>
    <div id="sending" hidden>
      <progress id="progress" value="0" aria-labelledby="sending-label"></progress>
      <p id="sending-label" class="hint" role="status">{{ self.translate_key("upload-page.sending")? }}</p>
    </div>
    <button id="choose-pdf" class="primary">
      <svg aria-hidden="true"><use href="#file-text"/></svg>{{ self.translate_key("upload-page.choose-pdf")? }}
    </button>
    <button id="add-photos">
      <svg aria-hidden="true"><use href="#camera"/></svg>{{ self.translate_key("upload-page.add-photos")? }}
    </button>
    <button id="add-more-photos" hidden>
      <svg aria-hidden="true"><use href="#camera"/></svg>{{ self.translate_key("upload-page.add-more-photos")? }}
    </button>
    <button id="send" class="primary" hidden>{{ self.translate_key("upload-page.send")? }}</button>
    <p id="file-types" class="hint">{{ self.translate_key("upload-page.file-types")? }}</p>
    <input id="pdf-input" type="file" accept="application/pdf,.pdf" hidden>
    {# With these types, iOS converts a HEIC photo to JPEG. #}
    <input id="photo-input" type="file" accept="image/jpeg,image/png" multiple hidden>
  </fieldset>
  <p class="with-icon footnote">
    <svg aria-hidden="true"><use href="#shield-check"/></svg>
    <span>
      {{ self.translate_key("upload-page.privacy")? }} {{ self.translate_key("upload-page.expiry")? }}
      <time id="expiry" datetime="{{ link.expires_at.format(&self::Rfc3339)? }}">{{ link.expires_at.date() }}</time>.
    </span>
  </p>
</section>

<section id="confirmation" class="result" hidden>
  <span class="tile success"><svg aria-hidden="true"><use href="#circle-check"/></svg></span>
  <h1 id="confirmation-title" tabindex="-1">{{ self.translate_key("upload-page.received-title")? }}</h1>
  <p>{{ self.translate_key("upload-page.received-message")? }}</p>
  <button id="send-another">{{ self.translate_key("upload-page.send-another")? }}</button>
</section>

<template id="file-row">
  <li>
    <span class="thumbnail"><svg aria-hidden="true"><use href="#file-text"/></svg></span>
    <strong></strong>
    <button><svg aria-hidden="true"><use href="#x"/></svg></button>
  </li>
</template>

<script type="module" nonce="{{ nonce }}">{% include "form.js" %}</script>
