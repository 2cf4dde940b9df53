{% macro text(tr, en) %}{{ tr if locale == "tr" else en }}{% endmacro -%}
<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Civar · {{ text("Hesabını sil", "Delete your account") }}</title>
    <style>
      :root { color-scheme: light dark; }
      body { font: 1rem/1.5 system-ui, sans-serif; max-width: 30rem; margin: 2rem auto; padding: 0 1rem; }
      header { display: flex; justify-content: space-between; }
      a, header strong { color: light-dark(#0f766e, #14b8a6); }
      label { display: block; font-weight: 600; }
      input, button { box-sizing: border-box; width: 100%; margin-top: 0.5rem; padding: 0.875rem; border-radius: 0.75rem; font: inherit; }
      input { border: 1px solid #64748b; }
      button { border: 0; background: #0f766e; color: #fff; font-weight: 600; }
      button.destructive { background: #b91c1c; }
      [role="alert"] { color: light-dark(#b91c1c, #f87171); }
      footer { margin-top: 2rem; font-size: 0.875rem; }
    </style>
  </head>
  <body>
    <header>
      <strong>civar</strong>
      <a href="/delete-account?lang={{ text('en', 'tr') }}">{{ text("English", "Türkçe") }}</a>
    </header>
    <main>
      <h1>{{ text("Hesabını sil", "Delete your account") }}</h1>
      {% if step == "requested" %}
      <p role="status">
        {{ text("Talebini aldık ve hesabını gizledik. Verilerinin silineceği tarih:", "Your account is now hidden. Your data will be erased on") }}
        <strong>{{ erasure_at.strftime("%d.%m.%Y") }}</strong>.
      </p>
      <p>{{ text("O tarihe kadar uygulamaya girip talebi iptal edebilirsin.", "Until then, you can sign in to the app and cancel the deletion.") }}</p>
      {% elif step == "no_account" %}
      <p role="status">{{ text("Bu adresle kayıtlı bir hesap yok:", "There is no account with this address:") }} {{ email }}</p>
      {% else %}
      <ul>
        <li>{{ text("Profilin hemen gizlenir. Açık taleplerin, tekliflerin ve aktif işlerin iptal edilir.", "Your profile is hidden at once. Your open requests, quotes and active jobs are cancelled.") }}</li>
        <li>{{ text("Kişisel verilerin, fotoğrafların ve mesajların 30 gün sonra silinir.", "Your personal data, photos and messages are erased after 30 days.") }}</li>
        <li>{{ text("Yazdığın yorumlar “Silinmiş kullanıcı” adıyla kalır.", "Reviews that you wrote remain, by “Deleted user”.") }}</li>
      </ul>
      {% if error %}<p role="alert">{{ error }}</p>{% endif %}
      {% if step == "email" %}
      <form method="post" action="/delete-account?lang={{ locale }}">
        <label for="email">{{ text("Hesabının e-posta adresi", "Your account's e-mail address") }}</label>
        <input id="email" name="email" type="email" autocomplete="email" value="{{ email }}" required />
        <button>{{ text("Kod gönder", "Send me a code") }}</button>
      </form>
      {% else %}
      <form method="post" action="/delete-account/confirm?lang={{ locale }}">
        <input name="email" type="hidden" value="{{ email }}" />
        <label for="code">{{ text("Şu adrese gönderdiğimiz 6 haneli kod:", "The 6-digit code that we sent to") }} {{ email }}</label>
        <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required />
        <button class="destructive">{{ text("Hesabımı sil", "Delete my account") }}</button>
      </form>
      {% endif %}
      {% endif %}
    </main>
    <footer>{{ operator_name }} · <a href="mailto:{{ support_email }}">{{ support_email }}</a></footer>
  </body>
</html>
