<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta name="color-scheme" content="light dark" />
    <meta property="og:title" content="{{ text.title }} · Cordata" />
    <meta property="og:description" content="{{ text.intro }}" />
    <link rel="icon" href="data:," />
    <title>{{ text.title }} · Cordata</title>
    <style nonce="{{ nonce }}">
      {% include "invites/join.css" %}
    </style>
  </head>
  <body>
    <header>
      <svg width="48" height="48" viewBox="9 12 72 72" aria-hidden="true">
        <path d="M70.5 26.3A30 30 0 1 0 70.5 69.7" fill="none" stroke="#F6F2E8" stroke-width="7.5" />
        <circle cx="70.5" cy="26.3" r="8" fill="#F5B53F" />
        <circle cx="70.5" cy="69.7" r="8" fill="#F6F2E8" />
        <path d="M33 58 47 34.5 55 47.5 60 42 71 58Z" fill="#F6F2E8" />
      </svg>
      Cordata
    </header>

    <main>
      <section id="invite">
        <h1>{{ text.title }}</h1>
        <p id="group-name" dir="auto"></p>
        <p>{{ text.intro }}</p>
        <div id="actions" hidden>
          <a id="open-app" class="button primary">{{ text.open_app }}</a>
          <button id="copy-link" class="button" type="button">{{ text.copy_link }}</button>
          <p id="copy-status" role="status" data-copied="{{ text.copied }}" data-failed="{{ text.copy_failed }}"></p>
        </div>
        <p>{{ text.install_help }}</p>
        <nav>
          {% if play_store_url %}<a class="button" href="{{ play_store_url }}">Google Play</a>{% endif %}
          {% if app_store_url %}<a class="button" href="{{ app_store_url }}">App Store</a>{% endif %}
        </nav>
        <p class="note">{{ text.privacy }}</p>
      </section>

      <section id="invalid-invite" hidden>
        <h1>{{ text.invalid_title }}</h1>
        <p>{{ text.invalid_help }}</p>
      </section>
    </main>

    <script nonce="{{ nonce }}">
      {% include "invites/join.js" %}
    </script>
  </body>
</html>
