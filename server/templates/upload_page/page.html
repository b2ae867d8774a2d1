<!doctype html>
<html lang="{% if language == Language::Es %}es{% else %}en{% endif %}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{{ self.translate_key("upload-page.title")? }}</title>
    <link rel="icon" href="data:,">
    <style nonce="{{ nonce }}">{% include "page.css" %}</style>
  </head>
  <body>
    {% include "icons.html" %}
    <header>
      <span class="initials" aria-hidden="true">{{ self.get_brand_initials() }}</span>
      <strong>{{ self.get_brand_name() }}</strong>
      {% if language == Language::Es %}
      <a href="?lang=en" lang="en">English</a>
      {% else %}
      <a href="?lang=es" lang="es">Español</a>
      {% endif %}
    </header>
    <main>
      {% if let Some(link) = link %}
      {% include "form.html" %}
      {% else %}
      <section class="result">
        <span class="tile warning"><svg aria-hidden="true"><use href="#clock"/></svg></span>
        <h1>{{ self.translate_key("upload-page.expired-title")? }}</h1>
        <p>{{ self.translate_key("upload-page.expired-message")? }}</p>
      </section>
      {% endif %}
    </main>
  </body>
</html>
